export { CompetitionScreen } from "./CompetitionScreen";
export { CompetitionsScreen } from "./CompetitionsScreen";
export { CompetitionLine } from "./components/CompetitionLine";
export { NewCompetitionScreen } from "./NewCompetitionScreen";
export { describeCompetitionResult } from "./utils/competitionText";
export { useCompetitionReminders } from "./utils/reminders";
