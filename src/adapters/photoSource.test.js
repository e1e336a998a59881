import { Image } from "expo-image";
import { ImageManipulator } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { createPhotoSource } from "./photoSource";

const COMPLETE_JPEG = Buffer.from("ffd8ffda00020102ffd9", "hex");
const TRUNCATED_JPEG = COMPLETE_JPEG.subarray(0, -2);
const PICKED_URI = "file:///cache/picked.jpeg";
const STORED_URI = "file:///assets/photo.jpg";
const PHOTO_NAME = "photo.jpg";

const mockFiles = new Map();

jest.mock("react-native", () => ({}));
jest.mock("expo-image", () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock("expo-file-system", () => ({
  File: class {
    constructor(uri) {
      this.uri = uri;
    }
    bytes() {
      return Promise.resolve(mockFiles.get(this.uri));
    }
    move(destination) {
      mockFiles.set(destination.uri, mockFiles.get(this.uri)).delete(this.uri);
    }
    delete() {
      mockFiles.delete(this.uri);
    }
  },
}));

const photoSource = createPhotoSource({ writeWith: (name, writeFile) => writeFile(STORED_URI) });
const releaseObject = jest.fn();
const decodedImage = { release: releaseObject };

function createResult(fields) {
  const exif = { FocalLenIn35mmFilm: 24, DateTimeOriginal: "2024:04:02 10:00:00" };
  return {
    assets: [{ type: "image", uri: PICKED_URI, width: 4032, height: 3024, exif, ...fields }],
  };
}

function mockEncoder(outputBytes) {
  async function saveAsync() {
    const uri = "file:///cache/encoded.jpg";
    mockFiles.set(uri, outputBytes);
    return { uri, width: 2048, height: 1536 };
  }
  ImageManipulator.manipulate.mockReturnValue({
    renderAsync: async () => ({ saveAsync, release: releaseObject }),
    release: releaseObject,
  });
}

function expectPickError(origin, code) {
  return expect(photoSource.pickPhoto(origin, PHOTO_NAME)).rejects.toMatchObject({ code });
}

beforeEach(() => {
  jest.resetAllMocks();
  mockFiles.clear();
  mockFiles.set(PICKED_URI, COMPLETE_JPEG);
  launchImageLibraryAsync.mockResolvedValue(createResult());
  Image.loadAsync.mockResolvedValue(decodedImage);
  mockEncoder(COMPLETE_JPEG);
});

test("pickPhoto returns the stored size and the EXIF metadata", async () => {
  expect(await photoSource.pickPhoto("library", PHOTO_NAME)).toEqual({
    name: PHOTO_NAME,
    width: 2048,
    height: 1536,
    focalLength35mm: 24,
    takenOn: "2024-04-02",
  });
});

test("the manipulator receives an image that was decoded at 2048 px", async () => {
  await photoSource.pickPhoto("library", PHOTO_NAME);

  expect(Image.loadAsync).toHaveBeenCalledWith(PICKED_URI, { maxWidth: 2048, maxHeight: 2048 });
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(decodedImage);
});

test("the decoded image, the context and the rendered image are released", async () => {
  await photoSource.pickPhoto("library", PHOTO_NAME);

  expect(releaseObject).toHaveBeenCalledTimes(3);
});

test("no copy stays in the cache", async () => {
  await photoSource.pickPhoto("library", PHOTO_NAME);

  expect([...mockFiles.keys()]).toEqual([STORED_URI]);
});

test("expo-image's cached copy of the picked file is removed", async () => {
  await photoSource.pickPhoto("library", PHOTO_NAME);

  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});

test("a HEIC with several images is stored", async () => {
  Image.loadAsync.mockResolvedValue({ ...decodedImage, isAnimated: true });

  await photoSource.pickPhoto("library", PHOTO_NAME);

  expect(mockFiles.has(STORED_URI)).toBe(true);
});

test("an image that the manipulator refuses is unreadableImage", async () => {
  ImageManipulator.manipulate.mockImplementation(() => {
    throw new Error("The drawable cannot be converted to a bitmap");
  });

  await expectPickError("library", "unreadableImage");
});

test("a file that the picker did not copy is never deleted", async () => {
  launchImageLibraryAsync.mockResolvedValue(createResult({ type: null }));

  await expectPickError("library", "unreadableImage");

  expect(mockFiles.has(PICKED_URI)).toBe(true);
});

test("a cancelled picker gives null", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoSource.pickPhoto("library", PHOTO_NAME)).toBeNull();
});

test("a refused camera permission is cameraPermissionDenied", async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false, status: "denied" });

  await expectPickError("camera", "cameraPermissionDenied");
});

test("Android 9's refused storage permission is cameraPermissionDenied", async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockRejectedValue({ code: "ERR_USER_REJECTED_PERMISSIONS" });

  await expectPickError("camera", "cameraPermissionDenied");
});

test("a truncated file is refused", async () => {
  mockFiles.set(PICKED_URI, TRUNCATED_JPEG);

  await expectPickError("library", "truncatedImage");
});

test("an encoded file that was cut short is refused", async () => {
  mockEncoder(TRUNCATED_JPEG);

  await expectPickError("library", "truncatedImage");
});

test("a decoding failure is unreadableImage", async () => {
  Image.loadAsync.mockRejectedValue(new Error("Failed to load an image"));

  await expectPickError("library", "unreadableImage");
});

test("getPendingPhoto stores the result that outlived the activity", async () => {
  getPendingResultAsync.mockResolvedValue(createResult());

  await photoSource.getPendingPhoto(PHOTO_NAME);

  expect(mockFiles.has(STORED_URI)).toBe(true);
});
