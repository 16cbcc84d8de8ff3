import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import {
  createThemedStyles,
  labelColors,
  radii,
  shadows,
  spacing,
  useTheme,
  type ColorToken,
} from '../../theme';
import { Avatar } from './Avatar';
import { BrandGradient } from './BrandGradient';
import { Icon, type IconName } from './Icon';
import { LabelDot } from './LabelDot';
import { BellMark } from './Logo';

const CANVAS_WIDTH = 232;
const CANVAS_HEIGHT = 176;

/** Two message bubbles, for an empty Inbox. */
export function MessagesIllustration() {
  const styles = useStyles();
  return (
    <Canvas>
      <View style={[styles.panel, styles.inboundBubble]}>
        <TextLines width={104} color="border" />
      </View>
      <BrandGradient style={[styles.panel, styles.outboundBubble]}>
        <BellMark size={34} />
        <TextLines width={76} color="onHero" />
      </BrandGradient>
    </Canvas>
  );
}

/** Three contact cards, for an empty contact list. */
export function ContactsIllustration() {
  const styles = useStyles();
  return (
    <Canvas>
      <ContactCard name="T B" colorKey="1" style={styles.topCard}>
        <LabelDot color={labelColors[0].hex} size={8} />
      </ContactCard>
      <ContactCard name="J O" colorKey="6" style={styles.bottomCard}>
        <LabelDot color={labelColors[5].hex} size={8} />
      </ContactCard>
      <ContactCard name="M A" colorKey="3" style={styles.middleCard}>
        <Icon name="star" size={16} color="vip" />
      </ContactCard>
    </Canvas>
  );
}

interface IconIllustrationProps {
  icon: IconName;
  /** A small icon over the tile's corner, such as `lock-closed` or `alert-circle`. */
  badgeIcon?: IconName;
  badgeColor?: ColorToken;
}

/** Any icon on a tilted gradient tile. */
export function IconIllustration({ icon, badgeIcon, badgeColor = 'vip' }: IconIllustrationProps) {
  const styles = useStyles();
  return (
    <Canvas>
      <BrandGradient style={styles.tile}>
        <Icon name={icon} size={48} color="onHero" />
      </BrandGradient>
      {badgeIcon && (
        <View style={styles.badge}>
          <Icon name={badgeIcon} size={24} color={badgeColor} />
        </View>
      )}
    </Canvas>
  );
}

function Canvas({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={CANVAS_WIDTH} height={CANVAS_HEIGHT}>
        <Circle
          cx={CANVAS_WIDTH / 2}
          cy={CANVAS_HEIGHT / 2}
          r={CANVAS_HEIGHT / 2}
          fill={colors.primarySoft}
        />
      </Svg>
      {children}
    </View>
  );
}

function ContactCard({
  name,
  colorKey,
  style,
  children,
}: {
  name: string;
  colorKey: string;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.panel, styles.card, style]}>
      <Avatar name={name} colorKey={colorKey} size={34} />
      <View style={styles.cardLines}>
        <TextLines width={76} color="border" />
      </View>
      {children}
    </View>
  );
}

function TextLines({ width, color }: { width: number; color: ColorToken }) {
  const { colors } = useTheme();
  return (
    <Svg width={width} height={23}>
      <Rect width={width} height={8} rx={4} fill={colors[color]} />
      <Rect y={15} width={width * 0.62} height={8} rx={4} fill={colors[color]} opacity={0.65} />
    </Svg>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: 56,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  inboundBubble: { top: 30, left: 6, borderBottomLeftRadius: 6 },
  outboundBubble: { top: 96, right: 2, paddingLeft: spacing.md, borderBottomRightRadius: 6 },
  card: {
    width: 172,
    height: 50,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.control,
  },
  cardLines: { flex: 1 },
  topCard: { top: 12, left: 10, transform: [{ rotate: '-4deg' }] },
  middleCard: { top: 63, left: 54, transform: [{ rotate: '3deg' }] },
  bottomCard: { top: 116, left: 16, transform: [{ rotate: '-2deg' }] },
  tile: {
    position: 'absolute',
    top: 42,
    left: 70,
    width: 92,
    height: 92,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sheet,
    transform: [{ rotate: '-6deg' }],
    ...shadows.floating,
  },
  badge: {
    position: 'absolute',
    top: 104,
    left: 136,
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
}));
