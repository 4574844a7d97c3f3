import { Animated, PanResponder, type GestureResponderEvent, type PanResponderGestureState } from 'react-native';

const MAX_SCALE = 5;
const TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;
const TAP_SLOP = 8;
const DOUBLE_TAP_MS = 300;

interface Pose {
  scale: number;
  x: number;
  y: number;
}

const WHOLE: Pose = { scale: 1, x: 0, y: 0 };
const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));

/** The gestures of a full-screen photo: pinch or double tap to zoom, drag to look around, swipe to turn. */
export class PhotoZoom {
  private readonly scale = new Animated.Value(1);
  private readonly offset = new Animated.ValueXY();
  private frame = { width: 0, height: 0 };
  private pose = WHOLE;
  /** Where the gesture stood when the number of fingers last changed. */
  private anchor = { ...WHOLE, fingers: 0, spread: 0, dx: 0, dy: 0 };
  private hasPinched = false;
  private lastTapAt = 0;

  readonly transform = [...this.offset.getTranslateTransform(), { scale: this.scale }];

  readonly handlers = PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderTerminationRequest: () => false,
    onPanResponderGrant: (event, gesture) => {
      this.hasPinched = false;
      this.setAnchor(event, gesture);
    },
    onPanResponderMove: (event, gesture) => this.follow(event, gesture),
    onPanResponderRelease: (_, gesture) => this.release(gesture),
  }).panHandlers;

  constructor(private readonly onSwipe: (step: 1 | -1) => void) {}

  setFrame(frame: { width: number; height: number }): void {
    this.frame = frame;
  }

  reset(): void {
    this.show(WHOLE);
  }

  toggle(): void {
    this.show(this.pose.scale > 1 ? WHOLE : { ...WHOLE, scale: TAP_SCALE });
  }

  private setAnchor(event: GestureResponderEvent, { dx, dy }: PanResponderGestureState): void {
    this.anchor = { ...this.pose, fingers: event.nativeEvent.touches.length, spread: spreadOf(event), dx, dy };
  }

  private follow(event: GestureResponderEvent, gesture: PanResponderGestureState): void {
    if (event.nativeEvent.touches.length !== this.anchor.fingers) this.setAnchor(event, gesture);
    const { anchor } = this;
    this.hasPinched ||= anchor.spread > 0;
    const scale = anchor.spread ? clamp((anchor.scale * spreadOf(event)) / anchor.spread, 1, MAX_SCALE) : anchor.scale;
    const [roomX, roomY] = [(this.frame.width * (scale - 1)) / 2, (this.frame.height * (scale - 1)) / 2];
    const [x, y] = [anchor.x + gesture.dx - anchor.dx, anchor.y + gesture.dy - anchor.dy];
    const isSwipe = scale === 1 && !this.hasPinched;
    this.show({ scale, x: isSwipe ? x : clamp(x, -roomX, roomX), y: clamp(y, -roomY, roomY) });
  }

  private release({ dx, dy }: PanResponderGestureState): void {
    if (this.hasPinched) return;
    if (this.pose.scale === 1) {
      this.reset();
      if (Math.abs(dx) > SWIPE_DISTANCE) this.onSwipe(dx < 0 ? 1 : -1);
    }
    if (Math.hypot(dx, dy) > TAP_SLOP) return;
    const isSecondTap = Date.now() - this.lastTapAt < DOUBLE_TAP_MS;
    this.lastTapAt = isSecondTap ? 0 : Date.now();
    if (isSecondTap) this.toggle();
  }

  private show(pose: Pose): void {
    this.pose = pose;
    this.scale.setValue(pose.scale);
    this.offset.setValue(pose);
  }
}

/** The distance between two fingers; zero with one. */
function spreadOf({ nativeEvent: { touches } }: GestureResponderEvent): number {
  const [first, second] = touches;
  return first && second ? Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY) : 0;
}
