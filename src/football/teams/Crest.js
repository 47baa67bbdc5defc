import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Picture } from "../../components/Picture.js";
import { Text } from "../../components/Text.js";
import { tint } from "../../theme/tokens.js";
import { shieldColorOf, shieldInitialsOf } from "./shield.js";

const SHIELD = "M12 1 22 4v8c0 5.5-4.2 9.2-10 11C6.2 21.2 2 17.5 2 12V4Z";
const RIGHT_HALF = "M12 1 22 4v8c0 5.5-4.2 9.2-10 11Z";

function Shield({ name, size }) {
  const color = shieldColorOf(name);
  return (
    <>
      <Svg width={size} height={size} viewBox="0 0 24 24" style={StyleSheet.absoluteFill}>
        <Path d={SHIELD} fill={tint(color, 0.12)} stroke={tint(color, 0.7)} strokeWidth={0.8} />
        <Path d={RIGHT_HALF} fill={tint(color, 0.14)} />
      </Svg>
      <Text
        variant="figure"
        allowFontScaling={false}
        style={{ fontSize: size * 0.44, lineHeight: size * 0.56 }}
      >
        {shieldInitialsOf(name)}
      </Text>
    </>
  );
}

/** A team's crest, or its initials on a shield when there is none or it does not load. */
export function Crest({ team, size = 28 }) {
  const [brokenUrl, setBrokenUrl] = useState(null);
  const { name, crestUrl } = team;
  const square = { width: size, height: size };
  return (
    <View aria-hidden style={[styles.crest, square]}>
      {crestUrl && crestUrl !== brokenUrl ? (
        <Picture
          uri={crestUrl}
          contentFit="contain"
          onError={() => setBrokenUrl(crestUrl)}
          style={square}
        />
      ) : (
        <Shield name={name} size={size} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  crest: { alignItems: "center", justifyContent: "center" },
});
