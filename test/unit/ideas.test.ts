import { toWorkspace } from "@/lib/data/workspace";
import { filterIdeas, search } from "@/lib/views/search";
import { startApp } from "../support/app";
import { file, idea, item, project, task, titles } from "../support/records";

const notebook = () =>
  startApp({ projects: [project("Game")], ideas: [idea("Daily", { body: "One a day" })] });

test("the first line of a paste is the title, the rest is the body, and the newest idea leads", async () => {
  const app = await notebook();
  app.addIdea("\n Font pack \r\nEight sizes\n\nSell it", "game");
  expect(filterIdeas(app.shown.ideas.all(), {})).toMatchObject([
    { title: "Font pack", body: "Eight sizes\n\nSell it", status: "new" },
    { title: "Daily" },
  ]);
  expect(titles(filterIdeas(app.shown.ideas.all(), { projectId: "game" }))).toEqual(["Font pack"]);
});

describe.each([
  ["project", (app) => app.convertToProject("daily"), { name: "Daily", description: "One a day" }],
  [
    "task",
    (app) => app.convertToTask("daily", "game"),
    { title: "Daily", notes: "One a day", projectId: "game" },
  ],
])("converting to a %s", (type, convert, made) => {
  test("is one transaction that links the idea", async () => {
    const app = await notebook();
    const transaction = jest.spyOn(app.services.repository, "transaction");
    convert(app);
    const converted = app.shown.ideas.get("daily");
    expect(transaction).toHaveBeenCalledTimes(1);
    expect(converted).toMatchObject({ status: "converted", convertedToType: type, body: "One a day" });
    expect(app.shown[`${type}s`].get(converted.convertedToId)).toMatchObject(made);
  });

  test("is taken back by deleting the target, and Undo restores both", async () => {
    const app = await notebook();
    convert(app);
    const converted = app.shown.ideas.get("daily");
    app.deleteRecord(`${type}s`, converted.convertedToId);
    expect(app.shown.ideas.get("daily")).toMatchObject({
      status: "exploring",
      convertedToType: null,
      convertedToId: null,
    });
    app.undo();
    expect(app.shown.ideas.get("daily")).toEqual(converted);
  });
});

describe("search", () => {
  const workspace = toWorkspace(
    file({
      projects: [project("Café", { id: "a" })],
      tasks: [
        task("a", "Тест"),
        task("a", "C++ port", { notes: "Don’t use exceptions" }),
        task("a", "Trailer", { tags: ["Launch"] }),
      ],
      checklistItems: [item("trailer", "License the music")],
      ideas: [idea("Straße", { body: "A map of İzmir" })],
    }),
  );

  test.each([
    ["тест", ["Тест"]],
    ["cafe", ["Café"]],
    ["CAFE\u0301", ["Café"]],
    ["c++", ["C++ port"]],
    ["don't", ["C++ port"]],
    ["#launch", ["Trailer"]],
    [" music ", ["Trailer"]],
    ["strasse", ["Straße"]],
    ["izmir", ["Straße"]],
    [".*", []],
    ["(", []],
    ["  ", []],
  ])("%j finds %j", (query, found) => {
    expect(titles(Object.values(search(workspace, query)).flat())).toEqual(found);
  });
});
