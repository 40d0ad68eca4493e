import { palette } from "@/constants/theme";

const sword = (angle: number, blade: string): string => `
  <g transform="rotate(${angle} 64 61)" stroke="${palette.page}" stroke-width="2" stroke-linejoin="round">
    <path d="M64 20 70 30V76H58V30Z" fill="${blade}"/>
    <path d="M64 31V72" stroke-width="1.2" stroke-opacity="0.45" stroke-linecap="round"/>
    <path d="M61 81H67V93H61Z" fill="${blade}"/>
    <rect x="50" y="75" width="28" height="7" rx="3.5" fill="${blade}"/>
    <circle cx="64" cy="95" r="4.6" fill="${blade}"/>
  </g>`;

/** A gold sword and a violet one, crossed on a shield. The app icon is drawn from this too. */
export const CREST_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 128 128">
  <path d="M64 5C78 13 95 17 113 17V60C113 91 93 112 64 123 35 112 15 91 15 60V17C33 17 50 13 64 5Z" fill="${palette.gold}"/>
  <path d="M64 5C78 13 95 17 113 17V60C113 91 93 112 64 123Z" fill="${palette.goldDeep}"/>
  <path d="M64 12C77 19 91 22 107 23V60C107 87 90 106 64 116.5 38 106 21 87 21 60V23C37 22 51 19 64 12Z" fill="${palette.card}"/>
  ${sword(-42, palette.rival)}
  ${sword(42, palette.goldLight)}
</svg>`;
