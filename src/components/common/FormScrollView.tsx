import { createContext, useCallback, useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView, type ScrollViewInstance, type ScrollViewProps, type ViewInstance } from 'react-native';
import { SPACING } from '../../styles/metrics';

interface FormScrollViewProps extends Pick<ScrollViewProps, 'style' | 'contentContainerStyle' | 'children'> {
    scrollRef?: RefObject<ScrollViewInstance | null>;
    /** The distance to keep below the focused field, for a floating button. */
    clearance?: number;
}

/** A text field passes its frame when it gains focus, and null when it loses it. */
export const SetFocusedFieldContext = createContext<((frame: ViewInstance | null) => void) | null>(null);

/**
 * Keeps the focused field in view when the keyboard shrinks the viewport or the field grows.
 * `KeyboardAvoidingView` only resizes, and iOS keeps a resized scroll view at its offset.
 */
export function FormScrollView({
    scrollRef: externalRef,
    clearance = SPACING.inline,
    children,
    ...scrollProps
}: FormScrollViewProps): ReactNode {
    const internalRef = useRef<ScrollViewInstance>(null);
    const scrollRef = externalRef ?? internalRef;
    const focusedField = useRef<ViewInstance>(null);

    const revealFocusedField = useCallback(() => {
        const viewport = focusedField.current && scrollRef.current?.getNativeScrollRef();
        if (!viewport || !focusedField.current) return;
        const viewportRect = viewport.getBoundingClientRect();
        const fieldRect = focusedField.current.getBoundingClientRect();
        // The top of a field that is taller than the viewport stays visible.
        const distance = Math.min(fieldRect.bottom + clearance - viewportRect.bottom, fieldRect.top - viewportRect.top);
        if (distance > 0) scrollRef.current?.scrollTo({ y: viewport.scrollTop + distance, animated: false });
    }, [scrollRef, clearance]);

    const setFocusedField = useCallback(
        (frame: ViewInstance | null) => {
            focusedField.current = frame;
            revealFocusedField();
        },
        [revealFocusedField]
    );

    return (
        <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            onLayout={revealFocusedField}
            onContentSizeChange={revealFocusedField}
            {...scrollProps}
        >
            <SetFocusedFieldContext value={setFocusedField}>{children}</SetFocusedFieldContext>
        </ScrollView>
    );
}
