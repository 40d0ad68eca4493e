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
  ["bare numbers", rows((name, i) => `${i + 1} ${name}`)],
  ["dashes with no space", rows((name) => `-${name}`)],
  ["a list in brackets", `[${NAMES.map((name) => `'${name}'`).join(", ")}]`],
  ["sections by rank", rows((name, i) => `${["**Officers**\n", "", "Members:\n", ""][i]}${name}`)],
  ["a header that comes again", rows((name, i) => `${i % 2 ? "" : "Name,Rank\n"}${name},Opal`)],
  ["our own export", `Place,Name,XP gained\n${rows((name, i) => `${i + 1},${name},5`)}`],
  [
    "a title above a table with no header",
    `Fen Lights\n${rows((name) => `${name},Opal,2024-02-01`)}`,
  ],
  ["quotes", rows((name) => `“${name}”`)],
  ["a spreadsheet's mark for text", rows((name) => `'${name}`)],
  ["trailing commas", rows((name) => `${name},`)],
  ["a byte-order mark and a header", `\ufeffUSERNAME\n\n${rows((name) => ` ${name} `)}`],
  ["a title above the header", `Our clan, January\nRSN\n${rows((name) => name)}`],
  ["numbers with a dot and a bracket", rows((name, i) => `${i + 1}.) ${name}`)],
  ["a rank, a dash and a name", rows((name, i) => `${RANKS[i]} - ${name}`)],
  ["a rank, a colon and a name", rows((name, i) => `${RANKS[i]}: ${name}`)],
  ["a chat's markup", "@Fen Shrew\nx\\_Rook\\_x\n**Ash-Newt 2**\n> `Owner Of Elk`"],
  ["a tag in brackets above the names", `[Officers]\n${rows((name) => name)}`],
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
  ["a total row", `Player,XP\n${rows((name) => `${name},5`)}\nTotal,20`],
  ["a code block", `\`\`\`json\n${JSON.stringify(NAMES)}\n\`\`\``],
  ["JSON names", JSON.stringify(NAMES, null, 2)],
  [
    "JSON records",
    JSON.stringify({ clan: "x", members: NAMES.map((rsn) => ({ rank: "Opal", rsn })) }),
  ],
  ["JSON rows", JSON.stringify(NAMES.map((name, i) => [RANKS[i], name]))],
  [
    "JSON keyed by name",
    JSON.stringify(Object.fromEntries(NAMES.map((name, i) => [name, { rank: `Tier ${i}` }]))),
  ],
  ["JSON in a wrapper", JSON.stringify({ data: { members: NAMES } })],
  [
    "JSON with nested players beside another list",
    JSON.stringify({
      name: "Fen Lights",
      tiers: ["Opal", "Jade", "Topaz", "Ruby", "Onyx"].map((role) => ({ role })),
      seats: NAMES.map((name, id) => ({
        id,
        player: { username: nameKeyOf(name), displayName: name },
      })),
    }),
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
  ].join("\r\n");
  const { names, skipped } = readRoster(text);
  expect(names).toEqual(["Moss Otter", "Reed Pike", "No Such Eel"]);
  expect(skipped.map(({ line, cause }) => [line, cause.kind])).toEqual([
    [3, "duplicate"],
    [4, "tooLong"],
    [5, "badCharacter"],
  ]);
});

test("names that look like numbers or headers are kept in a plain list", () => {
  const names = ["1337", "a", "b", "c", "d", "e", "Player", "f"];
  expect(readRoster(names.join("\n")).names).toEqual(names);
  expect(readRoster(names.join(",")).names).toEqual(names);
});

test.each([
  ["Fen Shrew", "Ash Newt", "Ign", "Oak Vole"],
  ["Fen Shrew", "A - B", "Owner", "Total"],
  ["1 Fen", "2 Newt", "99 Vole", "Rook"],
  ["Fen Shrew", "3101", "12 5", "1 Jan 24"],
])("%s, %s, %s and %s, one a line, are four players", (...names) => {
  expect(readRoster(names.join("\n")).names).toEqual(names);
});

test.each([
  [
    "names that are numbers, beside ranks",
    "12 5,Mentor,2-Aug-2024\n77 1,Bronze,9-Jun-2025\n3101,Recruit,21-Oct-2023",
    0,
    ["12 5", "77 1", "3101"],
  ],
  [
    "ranks before names that are numbers",
    "Mentor - 12 5\nBronze - 77 1\nOpal - 3101",
    1,
    ["12 5", "77 1", "3101"],
  ],
  [
    "a known rank among unknown ones",
    "Mentor,125\nBronze,771\nRecruit,3101",
    1,
    ["125", "771", "3101"],
  ],
  [
    "a line of names for each rank",
    `Owner: ${NAMES[0]}\nAdmins: ${NAMES.slice(1).join(", ")}`,
    "all",
    NAMES,
  ],
  ["former names", "Fen Shrew - Old Shrew\nAsh Newt", 0, ["Fen Shrew", "Ash Newt"]],
  ["a line of commas that wrapped", `${NAMES.slice(0, 2)},\n${NAMES.slice(2)}`, "all", NAMES],
  [
    "a wrapped line with a title in it",
    "Elk, Ign,\nRook, Newt",
    "all",
    ["Elk", "Ign", "Rook", "Newt"],
  ],
  [
    "a wrapped line with a number in it",
    "Elk, Vole,\nRook, 3101",
    "all",
    ["Elk", "Vole", "Rook", "3101"],
  ],
  ["a short title above a header", `My clan\nRSN\n${rows((name) => name)}`, 0, NAMES],
  ["a second name that could be a header", "Elk\nIgn\nRook", "all", ["Elk", "Ign", "Rook"]],
  [
    "JSON with a list for each rank",
    JSON.stringify({ opal: NAMES.slice(0, 1), jade: NAMES.slice(1) }),
    "all",
    NAMES,
  ],
])("asks about %s", (_, text, choice, names) => {
  expect(readRoster(text).kind).toBe("ambiguous");
  expect(readRoster(text, { choice }).names).toEqual(names);
});

test("a rank and a name are two cells, even where together they would pass for a name", () => {
  expect(readRoster("Owner - Elk\nAdmin - Rook").names).toEqual(["Elk", "Rook"]);
});

test("the user's choice overrules a guess", () => {
  const text = "Name,RSN\nFen Shrew,Iron Shrew";
  expect(readRoster(text, { choice: 0 }).names).toEqual(["Fen Shrew"]);
});

test("a table with no header gives its names or a question, however its columns are ordered", () => {
  const member = fc.record({
    name: fc.stringMatching(/^[A-Z][a-z]{2,4}[ _][a-z0-9]{3,5}$/),
    rank: fc.constantFrom("Owner", "Mentor", "Bronze", "Opal", "Member"),
    joined: fc.constantFrom("2-Aug-2024", "2024-08-02", "8/2/2024"),
    level: fc.integer({ min: 32, max: 2_376 }),
  });
  const members = fc.uniqueArray(member, { minLength: 2, selector: ({ name }) => nameKeyOf(name) });
  const order = fc.shuffledSubarray(["name", "rank", "joined", "level"], { minLength: 4 });
  fc.assert(
    fc.property(members, order, fc.constantFrom(",", ";", "\t", " - "), (list, fields, mark) => {
      const text = list.map((one) => fields.map((field) => one[field]).join(mark)).join("\n");
      const names =
        readRoster(text).names ?? readRoster(text, { choice: fields.indexOf("name") }).names;
      expect(names).toEqual(list.map(({ name }) => name));
    }),
    { numRuns: 500 },
  );
});

test("valid JSON is never called broken", () => {
  fc.assert(fc.property(fc.json(), (text) => readRoster(text).kind !== "brokenJson"));
  expect(readRoster("[".repeat(500) + "]".repeat(500)).names).toEqual([]);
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

test("a header with nobody under it gives no names", () => {
  expect(readRoster("Player,Role,Experience").names).toEqual([]);
});

test("a member with no name in JSON is listed, not dropped", () => {
  const members = [{ rsn: "Elk", rank: "Opal" }, { rank: "Jade" }, { rsn: "Rook", rank: "Opal" }];
  expect(readRoster(`// exported today\n${JSON.stringify(members)}`)).toMatchObject({
    names: ["Elk", "Rook"],
    skipped: [{ line: 2, text: "Jade", cause: { kind: "empty" } }],
  });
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
  ["a - ", "tooManyCells"],
  ["\n", "read"],
  ['""', "read"],
  ["1", "read"],
  ["[", "brokenJson"],
])("a full megabyte of %j gives %s", (piece, kind) => {
  expect(readRoster(piece.repeat(MAX_ROSTER_LENGTH / piece.length)).kind).toBe(kind);
});
