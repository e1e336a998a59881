// Serves JavaScript only. The native build is configured by the app.config.js of the project root.
module.exports = {
  name: "Lodestone",
  slug: "lodestone",
  platforms: ["ios", "android", "web"],
  web: { favicon: "../assets/icon.png" },
};
