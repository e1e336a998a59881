// Replace with the publisher's own identifier before the first release; see docs/releasing.md.
const APPLICATION_ID = "app.lodestone.magnets";
const ICLOUD_CONTAINER_ID = `iCloud.${APPLICATION_ID}`;

const PERMISSION_PROMPTS = {
  en: {
    NSCameraUsageDescription:
      "Lodestone uses the camera to photograph your magnets and cuts them out on this phone.",
    NSPhotoLibraryUsageDescription:
      "Lodestone uses the photos you choose to add magnets and board backgrounds.",
  },
  "zh-Hans": {
    NSCameraUsageDescription: "Lodestone 需要使用相机拍摄你的冰箱贴，抠图只在本机完成。",
    NSPhotoLibraryUsageDescription: "Lodestone 会用你选择的照片添加冰箱贴或设置背景。",
  },
  "zh-Hant": {
    NSCameraUsageDescription: "Lodestone 需要使用相機拍攝你的磁鐵，去背只在這支手機上完成。",
    NSPhotoLibraryUsageDescription: "Lodestone 會用你選擇的照片新增磁鐵或設定背景。",
  },
  ja: {
    NSCameraUsageDescription:
      "マグネットの撮影にカメラを使用します。切り抜きはこの端末上で行われます。",
    NSPhotoLibraryUsageDescription: "選んだ写真を、マグネットの追加やボードの背景に使用します。",
  },
  ko: {
    NSCameraUsageDescription:
      "마그넷을 촬영하기 위해 카메라를 사용합니다. 배경 제거는 이 기기에서만 처리됩니다.",
    NSPhotoLibraryUsageDescription: "선택한 사진으로 마그넷을 추가하거나 보드 배경을 설정합니다.",
  },
  es: {
    NSCameraUsageDescription:
      "Lodestone usa la cámara para fotografiar tus imanes y los recorta en este teléfono.",
    NSPhotoLibraryUsageDescription:
      "Lodestone usa las fotos que elijas para añadir imanes y fondos de tablero.",
  },
};

module.exports = {
  name: "Lodestone",
  slug: "lodestone",
  version: require("./package.json").version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: Object.fromEntries(
    Object.entries(PERMISSION_PROMPTS).map(([language, prompts]) => [language, { ios: prompts }]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    entitlements: {
      "com.apple.developer.icloud-services": ["CloudDocuments"],
      "com.apple.developer.icloud-container-identifiers": [ICLOUD_CONTAINER_ID],
      "com.apple.developer.ubiquity-container-identifiers": [ICLOUD_CONTAINER_ID],
    },
  },
  android: {
    package: APPLICATION_ID,
    // Auto Backup stops at 25 MB and would restore a stale database without its images.
    allowBackup: false,
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_EXTERNAL_STORAGE", // The system photo picker needs no permission.
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon-monochrome.png",
      backgroundColor: "#08759a",
    },
  },
  plugins: [
    // Without the scene life cycle, a build made with Xcode 27 crashes at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    [
      "expo-image-picker",
      {
        cameraPermission: PERMISSION_PROMPTS.en.NSCameraUsageDescription,
        photosPermission: PERMISSION_PROMPTS.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ["expo-localization", { supportedLocales: Object.keys(PERMISSION_PROMPTS) }],
    // The buttons follow the Appearance setting only when Android draws no scrim behind them.
    ["expo-navigation-bar", { enforceContrast: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 160,
        backgroundColor: "#f4f5f6",
        dark: { backgroundColor: "#121212" },
      },
    ],
  ],
};
