import { StyleSheet, View } from "react-native";
import { createAnimatedComponent } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

export const AnimatedPath = createAnimatedComponent(Path);

/** A decorative SVG that covers its parent and lets touches through. */
export function StageCanvas({ children }) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.canvas]}>
      <Svg width="100%" height="100%">
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { pointerEvents: "none" },
});
