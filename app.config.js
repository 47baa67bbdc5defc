export default {
  name: "Tribunetta",
  slug: "tribunetta",
  scheme: "tribunetta",
  version: "1.0.0",
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: "#0A0F1E",
  platforms: ["ios", "android"],
};
