import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useServices } from "@/contexts/ServicesContext";

/** The photo at full resolution, moved on the UI thread to `frame`, which is a shared value. */
export function FramedPhoto({ photo: { name, width, height }, frame }) {
  const { assets } = useServices();
  const frameStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: frame.get().x },
      { translateY: frame.get().y },
      { scale: frame.get().width / width },
    ],
  }));

  return (
    <Animated.View style={[styles.photo, { width, height }, frameStyle]}>
      <Image accessibilityLabel="" source={assets.getUri(name)} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  photo: {
    position: "absolute",
    top: 0,
    left: 0,
    transformOrigin: "left top",
    pointerEvents: "none",
  },
});
