import { range } from 'd3-array';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { FONTS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

const PHONE = { width: 72, height: 112 };
const PHONE_SPACING = 104;
const BAR_HEIGHTS = [5, 9, 7, 12, 10, 15];

function HomeScreen({ colors, firstRow = 0 }) {
  return range(firstRow * 4, 20).map((index) => (
    <Rect
      key={index}
      x={8 + (index % 4) * 15}
      y={16 + Math.floor(index / 4) * 17}
      width={11}
      height={11}
      rx={3}
      fill={colors.mutedFill}
    />
  ));
}

function LockScreen({ colors }) {
  return (
    <Text
      x={36}
      y={36}
      fontSize={20}
      fontFamily={FONTS.semiBold}
      textAnchor="middle"
      fill={colors.secondaryText}
    >
      9:41
    </Text>
  );
}

function Widget({ colors, y, hasChart }) {
  return (
    <G>
      <Rect x={8} y={y} width={56} height={26} rx={6} fill={colors.accent} />
      {!hasChart && (
        <Text
          x={36}
          y={y + 18}
          fontSize={13}
          fontFamily={FONTS.bold}
          textAnchor="middle"
          fill={colors.onAccent}
        >
          $486
        </Text>
      )}
      {hasChart &&
        BAR_HEIGHTS.map((height, index) => (
          <Rect
            key={index}
            x={14 + index * 8}
            y={y + 21 - height}
            width={4}
            height={height}
            rx={1}
            fill={colors.onAccent}
          />
        ))}
    </G>
  );
}

function Phone({ index, colors, children }) {
  return (
    <G transform={`translate(${2 + index * PHONE_SPACING} 2)`}>
      <Rect
        {...PHONE}
        rx={13}
        fill={colors.background}
        stroke={colors.mutedFill}
        strokeWidth={1.5}
      />
      <Rect x={27} y={5} width={18} height={4} rx={2} fill={colors.mutedFill} />
      {children}
      {index < 2 && (
        <Path
          d="M85 50l6 6-6 6"
          fill="none"
          stroke={colors.secondaryText}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
      )}
    </G>
  );
}

/** The guide's three steps as three phones: hold the screen, add the widget, choose a style. */
export function GuideIllustration({ isLockScreen }) {
  const { colors } = useTheme();
  const Background = isLockScreen ? LockScreen : HomeScreen;
  const widgetY = isLockScreen ? 44 : 17;
  return (
    <Svg width="100%" height={116} viewBox="0 0 284 116">
      <Phone index={0} colors={colors}>
        <Background colors={colors} />
        <Circle cx={36} cy={70} r={18} fill={colors.accent} opacity={0.25} />
        <Circle cx={36} cy={70} r={9} fill={colors.accent} />
      </Phone>
      <Phone index={1} colors={colors}>
        <Background colors={colors} firstRow={2} />
        <Rect
          x={8}
          y={widgetY}
          width={56}
          height={26}
          rx={6}
          fill={colors.accentTint}
          stroke={colors.accent}
          strokeDasharray="3 2"
        />
        <Path
          d={`M31 ${widgetY + 13}h10m-5 -5v10`}
          stroke={colors.accentText}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Phone>
      <Phone index={2} colors={colors}>
        <Background colors={colors} firstRow={5} />
        <Widget colors={colors} y={widgetY} hasChart={!isLockScreen} />
        <Rect
          x={8}
          y={widgetY + 31}
          width={56}
          height={28}
          rx={6}
          fill={colors.surface}
          stroke={colors.mutedFill}
        />
        <Path
          d={`M14 ${widgetY + 40}h26M14 ${widgetY + 50}h32`}
          stroke={colors.mutedFill}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Path
          d={`M50 ${widgetY + 40}l3 3 5-6`}
          fill="none"
          stroke={colors.accentText}
          strokeWidth={1.8}
          strokeLinecap="round"
        />
      </Phone>
    </Svg>
  );
}
