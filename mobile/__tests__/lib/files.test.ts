import Constants from "expo-constants";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { forgetOfferedFiles, offerFile, outbox, pickFile } from "@/lib/files";
import { sharePicture } from "@/lib/sharePicture";

import { phone } from "../support/phone";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

function fileWith(text, ...path) {
  const file = new File(...path);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

test.each([
  ["a build", "bare"],
  ["Expo Go", "storeClient"],
])("in %s a picked file is read in any order, and only our copy is deleted", async (_, kind) => {
  Constants.executionEnvironment = kind;
  const original = fileWith("Moss Otter", "content://documents/7");
  getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory }) => {
    if (!copyToCacheDirectory) return { assets: [original] };
    const isOutOfReach = Platform.OS === "android" && kind === "storeClient";
    const copy = isOutOfReach
      ? new File("file:///host/7")
      : fileWith("Moss Otter", Paths.cache, "7");
    return { assets: [copy] };
  });

  const picked = await pickFile();
  const read = async (...range) => new TextDecoder().decode(await picked.read(...range));
  expect([picked.size, await read(5, 5), await read(0, 4)]).toEqual([10, "Otter", "Moss"]);
  picked.close();
  expect(original.exists).toBe(true);
  expect(Paths.cache.list().filter((entry) => entry instanceof File)).toEqual([]);
});

test("a shared file stays for the app that gets it, until the next one", async () => {
  await offerFile("first", async (append) => ["Moss ", "Otter"].forEach((text) => append(text)));
  const first = new File(phone.sharedUris[0]);
  expect(await first.text()).toBe("Moss Otter");
  await offerFile("second", async (append) => append("Tin Heron"));
  expect(
    outbox()
      .list()
      .map(({ name }) => name),
  ).toEqual(["second"]);
});

test("a file that could not be finished is neither shared nor kept", async () => {
  const fill = async (append) => {
    append("Moss");
    throw new Error("Full");
  };
  await expect(offerFile("half", fill)).rejects.toThrow("Full");
  expect([phone.sharedUris, outbox().list()]).toEqual([[], []]);
});

test("a picture is shared as its bytes, and goes with the other shared files", async () => {
  await sharePicture("code.png", "AAAA");
  await sharePicture("code.png", "iVBORw==");
  const picture = new File(phone.sharedUris[1]);
  expect([...(await picture.bytes())]).toEqual([0x89, 0x50, 0x4e, 0x47]);
  forgetOfferedFiles();
  expect(picture.exists).toBe(false);
});
