import { Image, StyleSheet, View } from 'react-native';
import {
    GestureDetector,
    usePanGesture,
    usePinchGesture,
    useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const MAX_SCALE = 5;

export const ZoomableImage = ({ uri, name, onError }) => {
    const frame = useSharedValue({ width: 0, height: 0 });
    const view = useSharedValue({ scale: 1, x: 0, y: 0 });

    const moveView = (scaleChange, changeX, changeY) => {
        'worklet';
        const { width, height } = frame.get();
        const scale = clamp(view.get().scale * scaleChange, 1, MAX_SCALE);
        const overflow = (scale - 1) / 2;
        view.set({
            scale,
            x: clamp(view.get().x + changeX, -width * overflow, width * overflow),
            y: clamp(view.get().y + changeY, -height * overflow, height * overflow),
        });
    };
    const gesture = useSimultaneousGestures(
        usePinchGesture({ onUpdate: event => moveView(event.scaleChange, 0, 0) }),
        usePanGesture({ onUpdate: event => moveView(1, event.changeX, event.changeY) }),
    );
    const zoomStyle = useAnimatedStyle(() => {
        const { scale, x, y } = view.get();
        return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    });

    return (
        <GestureDetector gesture={gesture}>
            <View
                collapsable={false}
                style={styles.frame}
                onLayout={event => frame.set(event.nativeEvent.layout)}
            >
                <Animated.View style={[styles.fill, zoomStyle]}>
                    <Image
                        source={{ uri }}
                        alt={name}
                        resizeMode="contain"
                        onError={onError}
                        style={styles.fill}
                    />
                </Animated.View>
            </View>
        </GestureDetector>
    );
};

const styles = StyleSheet.create({
    frame: { flex: 1, overflow: 'hidden' },
    fill: { flex: 1 },
});
