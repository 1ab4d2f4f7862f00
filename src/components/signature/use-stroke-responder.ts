import { useRef } from 'react';
import type { GestureResponderEvent, LayoutChangeEvent, ViewProps } from 'react-native';
import {
  fitStrokes,
  isSignature,
  MAX_STROKE_COUNT,
  type Point,
  type Size,
  type Stroke,
} from '@/domain/signature/strokes';

export type StrokeHandlers = {
  onChange(update: (strokes: Stroke[]) => Stroke[]): void;
  onStrokeStart(): void;
};

type ActiveTouch = {
  stroke: Stroke;
  /** Another touch ended while this one stayed down, as a thumb or a palm does. */
  isResting: boolean;
};

function isInside({ x, y }: Point, { width, height }: Size): boolean {
  return x >= 0 && y >= 0 && x <= width && y <= height;
}

/** Returns the props that make a view draw one stroke per touch identifier. */
export function useStrokeResponder({ onChange, onStrokeStart }: StrokeHandlers): ViewProps {
  const size = useRef<Size>(undefined);
  const origin = useRef<Point>({ x: 0, y: 0 });
  const activeTouches = useRef(new Map<number, ActiveTouch>());

  function listChangedTouches({ nativeEvent }: GestureResponderEvent) {
    return nativeEvent.changedTouches.map(({ identifier, pageX, pageY }) => ({
      identifier,
      point: { x: pageX - origin.current.x, y: pageY - origin.current.y },
    }));
  }

  /** Only the first touch is certain to have its locationX and locationY relative to this view. */
  function startGesture({ nativeEvent }: GestureResponderEvent) {
    const { pageX, pageY, locationX, locationY } = nativeEvent;
    origin.current = { x: pageX - locationX, y: pageY - locationY };
    activeTouches.current.clear();
    onStrokeStart();
  }

  function startStrokes(event: GestureResponderEvent) {
    for (const { identifier, point } of listChangedTouches(event)) {
      // The responder also receives the touches that start on other views.
      if (size.current && !isInside(point, size.current)) continue;
      const stroke = [point];
      activeTouches.current.set(identifier, { stroke, isResting: false });
      onChange((strokes) => (strokes.length < MAX_STROKE_COUNT ? [...strokes, stroke] : strokes));
    }
  }

  function extendStrokes(event: GestureResponderEvent) {
    for (const { identifier, point } of listChangedTouches(event)) {
      const touch = activeTouches.current.get(identifier);
      const lastPoint = touch?.stroke.at(-1);
      // Android reports every pointer as changed, in one event per pointer.
      if (!touch || (lastPoint?.x === point.x && lastPoint.y === point.y)) continue;
      const previousStroke = touch.stroke;
      const stroke = [...previousStroke, point];
      touch.stroke = stroke;
      onChange((strokes) => strokes.map((other) => (other === previousStroke ? stroke : other)));
    }
  }

  function endStrokes(event: GestureResponderEvent) {
    for (const { identifier } of listChangedTouches(event)) {
      const touch = activeTouches.current.get(identifier);
      activeTouches.current.delete(identifier);
      for (const otherTouch of activeTouches.current.values()) otherTouch.isResting = true;
      if (touch?.isResting && !isSignature([touch.stroke])) {
        onChange((strokes) => strokes.filter((stroke) => stroke !== touch.stroke));
      }
    }
  }

  function resizeStrokes({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const previous = size.current;
    size.current = layout;
    if (!previous || (layout.width === previous.width && layout.height >= previous.height)) return;
    onChange((strokes) => fitStrokes(strokes, layout, layout.width / previous.width));
  }

  return {
    onLayout: resizeStrokes,
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: startGesture,
    onResponderStart: startStrokes,
    onResponderMove: extendStrokes,
    onResponderEnd: endStrokes,
  };
}
