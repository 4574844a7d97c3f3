import { PanResponder, type GestureResponderHandlers } from 'react-native';
import { createStore } from 'zustand';

interface Drag {
  id: string;
  /** How far each row stands from its place. */
  shifts: Record<string, number>;
}

/** Reorders rows of any height by dragging. It uses React Native's own responder, which costs the web build nothing. */
export class DragOrder {
  readonly drag = createStore<Drag | null>(() => null);
  private readonly heights = new Map<string, number>();

  constructor(
    private readonly ids: () => string[],
    private readonly onDrop: (id: string, index: number) => void,
  ) {}

  measure(id: string, height: number): void {
    // On the web, a screen that is out of sight measures zero.
    if (height > 0) this.heights.set(id, height);
  }

  handleOf(id: string): GestureResponderHandlers {
    const end = (): void => this.drag.setState(null, true);
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant: () => this.show(id, 0),
      onPanResponderMove: (_event, { dy }) => this.show(id, dy),
      onPanResponderTerminate: end,
      onPanResponderRelease: (_event, { dy }) => {
        const steps = this.passed(id, dy).length * Math.sign(dy);
        end();
        if (steps) this.onDrop(id, this.ids().indexOf(id) + steps);
      },
    }).panHandlers;
  }

  private show(id: string, dy: number): void {
    const aside = -Math.sign(dy) * this.heightOf(id);
    const shifts = Object.fromEntries([...this.passed(id, dy).map((other) => [other, aside]), [id, dy]]);
    this.drag.setState({ id, shifts }, true);
  }

  /** The rows whose middle the dragged one has crossed. */
  private passed(id: string, dy: number): string[] {
    const ids = dy < 0 ? this.ids().reverse() : this.ids();
    let reach = 0;
    return ids.slice(ids.indexOf(id) + 1).filter((other) => {
      reach += this.heightOf(other);
      return Math.abs(dy) > reach - this.heightOf(other) / 2;
    });
  }

  private heightOf(id: string): number {
    return this.heights.get(id) ?? 0;
  }
}
