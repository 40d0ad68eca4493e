import { MAX_ROSTER_LENGTH, readRoster } from "@rivalry/core/clan";
import { findNameProblem, nameKeyOf } from "@rivalry/core/game";
import fc from "fast-check";
import { expect, test } from "vitest";

const NAMES = ["Fen Shrew", "x_Rook_x", "Ash-Newt 2", "Owner Of Elk"];
const rows = (line) => NAMES.map(line).join("\n");
const RANKS = ["Deputy Owner", "Opal", "Opal", "Member"];

test.each([
  ["one a line", rows((name) => name)],
  ["old Mac line ends", NAMES.join("\r")],
  ["a line of commas", NAMES.join(", ")],
  ["a line of semicolons", NAMES.join(";")],
  ["a spreadsheet's row", NAMES.join("\t")],
  ["numbers", rows((name, i) => `${i + 1}) ${name}`)],
  ["bullets", rows((name) => `• ${name}`)],
  ["quotes", rows((name) => `“${name}”`)],
  ["trailing commas", rows((name) => `${name},`)],
  ["a byte-order mark and a header", `\ufeffUSERNAME\n\n${rows((name) => ` ${name} `)}`],
  ["a short title above the header", `My clan\nRSN\n${rows((name) => name)}`],
  [
    "names, ranks and dates",
    rows((name, i) => `${name.replace(" ", "\u00a0")},${RANKS[i]},${i + 1}-Feb-2024`),
  ],
  [
    "a rank called Member in the first row",
    rows((name, i) => `${name},${RANKS[3 - i]},2024-02-0${i + 1}`),
  ],
  ["places before the names", rows((name, i) => `${i + 1}\t${name}\t1,${i}00`)],
  ["a header in another language", `Spieler;Beitritt\n${rows((name) => `${name};01.02.2024`)}`],
  ["real names beside game names", `Name,RSN\n${rows((name, i) => `Sam ${i},"${name}"`)}`],
  [
    "a title, blank rows and a header",
    `Roster 2027;;\n;;\nRole;Player;XP\n${rows((name, i) => `${RANKS[i]};${name};5`)}`,
  ],
  ["a separator line", `sep=;\nMember;Rank\n${rows((name, i) => `${name};${RANKS[i]}`)}`],
  [
    "a Markdown table",
    `| Rank | Name |\n|---|---|\n${rows((name, i) => `| ${RANKS[i]} | ${name} |`)}`,
  ],
  ["a figure that is missing", rows((name, i) => `${name},${i === 2 ? "n/a" : 1500 + i}`)],
  ["a header word among the names", [...NAMES.slice(0, 2), "Player", ...NAMES.slice(2)].join("\n")],
  ["a total row", `Player,XP\n${rows((name) => `${name},5`)}\nTotal,20`],
  ["a code block", `\`\`\`json\n${JSON.stringify(NAMES)}\n\`\`\``],
  ["JSON names", JSON.stringify(NAMES, null, 2)],
  [
    "JSON records",
    JSON.stringify({ clan: "x", members: NAMES.map((rsn) => ({ rank: "Opal", rsn })) }),
  ],
])("reads %s", (_, text) => {
  expect(readRoster(text).names).toEqual(NAMES);
});

test("every line that gives no name is listed with its number and cause", () => {
  const text = [
    "Moss Otter",
    "",
    "moss_otter",
    "ThirteenChars",
    "Tin$Heron",
    " Reed Pike ",
    "No Such Eel",
    "Fen Shrew",
  ].join("\r\n");
  const { names, skipped } = readRoster(text, { memberKeys: new Set(["fen shrew"]) });
  expect(names).toEqual(["Moss Otter", "Reed Pike", "No Such Eel"]);
  expect(skipped.map(({ line, cause }) => [line, cause.kind])).toEqual([
    [3, "duplicate"],
    [4, "tooLong"],
    [5, "badCharacter"],
    [8, "alreadyMember"],
  ]);
});

test("names that look like numbers or headers are kept in a plain list", () => {
  const names = ["1337", "a", "b", "c", "d", "e", "Player", "f"];
  expect(readRoster(names.join("\n")).names).toEqual(names);
  expect(readRoster(names.join(",")).names).toEqual(names);
});

test("where two columns could hold the names, it asks", () => {
  const text = "Fen Shrew,Iron Shrew\nAsh Newt,Iron Newt";
  expect(readRoster(text)).toEqual({
    kind: "ambiguous",
    options: [
      { column: 0, samples: ["Fen Shrew", "Ash Newt"] },
      { column: 1, samples: ["Iron Shrew", "Iron Newt"] },
    ],
  });
  expect(readRoster(text, { choice: 1 }).names).toEqual(["Iron Shrew", "Iron Newt"]);
  expect(readRoster(text, { choice: "all" }).names).toHaveLength(4);
});

test("a table that has lost its names is not read as a list of ranks", () => {
  expect(readRoster("Owner,1-Feb-2024\nRecruit,2-Feb-2024").kind).toBe("ambiguous");
});

test("text that cannot be read says why", () => {
  expect(readRoster('Fen Shrew\n"Ash Newt\nx')).toEqual({ kind: "openQuote", line: 2 });
  expect(readRoster('["Fen Shrew", "Ash')).toEqual({ kind: "brokenJson" });
  expect(readRoster("a".repeat(MAX_ROSTER_LENGTH + 1))).toEqual({ kind: "tooLarge" });
});

test("any text gives distinct valid names or a reason", () => {
  const pieces = fc.constantFrom(
    ",",
    ";",
    "\t",
    "\n",
    "\r\n",
    '"',
    "[",
    "]",
    "{",
    "}",
    ":",
    "RSN",
    "Member",
    "1.",
    "4-Jul-2021",
    "Fen Shrew",
    "null",
  );
  const anyText = fc.oneof(
    fc.json(),
    fc
      .array(fc.oneof(pieces, fc.string({ maxLength: 4 })), { size: "medium" })
      .map((parts) => parts.join("")),
  );
  fc.assert(
    fc.property(anyText, fc.constantFrom(null, 0, "all"), (text, choice) => {
      const { kind, names = [] } = readRoster(text, { choice });
      expect(["read", "ambiguous", "openQuote", "brokenJson"]).toContain(kind);
      expect(names.filter(findNameProblem)).toEqual([]);
      expect(new Set(names.map(nameKeyOf)).size).toBe(names.length);
    }),
    { numRuns: 2_000 },
  );
});

test.each([
  [",", "tooManyCells"],
  ["1,a\n", "tooManyCells"],
  ["\n", "read"],
  ['""', "read"],
  ["1", "read"],
  ["[", "brokenJson"],
])("a full megabyte of %j gives %s", (piece, kind) => {
  expect(readRoster(piece.repeat(MAX_ROSTER_LENGTH / piece.length)).kind).toBe(kind);
});
