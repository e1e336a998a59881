import "react-native-get-random-values";
import { Platform } from "react-native";

// Each side imports libraries that throw on the other, so only one may be loaded.
if (Platform.OS === "web") {
  require("./preview/startPreview").startPreview();
} else {
  require("./startOnPhone").startOnPhone();
}
