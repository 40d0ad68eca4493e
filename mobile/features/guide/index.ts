export { GuideScreen } from "./GuideScreen";
export { SkillGuideScreen } from "./SkillGuideScreen";
