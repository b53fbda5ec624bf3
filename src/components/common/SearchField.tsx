import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { FONT_FAMILIES } from '../../styles/fonts';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppIcon } from './AppIcon';
import { IconAction } from './IconAction';
import { Row } from './Row';

interface SearchFieldProps {
    label: string;
    onChange: (query: string) => void;
    testID?: string;
}

/** Holds its own text: a value passed through a portal arrives a frame late, which moves the caret. */
export function SearchField({ label, onChange, testID }: SearchFieldProps): ReactNode {
    const { colors } = useAppTheme();
    const [query, setQuery] = useState('');

    function changeQuery(nextQuery: string): void {
        setQuery(nextQuery);
        onChange(nextQuery);
    }

    return (
        <Row style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
            <AppIcon name="magnify" />
            <TextInput
                aria-label={label}
                placeholder={label}
                placeholderTextColor={colors.onSurfaceVariant}
                value={query}
                onChangeText={changeQuery}
                autoCorrect={false}
                enterKeyHint="search"
                style={[styles.input, { color: colors.onSurface }]}
                testID={testID}
            />
            {query !== '' && <IconAction icon="close" label="Clear search" onPress={() => changeQuery('')} />}
        </Row>
    );
}

const styles = StyleSheet.create({
    field: { borderWidth: 1, borderRadius: RADIUS.pill, paddingLeft: SPACING.list, paddingRight: SPACING.tight },
    input: { flex: 1, minWidth: 0, minHeight: 46, fontFamily: FONT_FAMILIES.regular, fontSize: 16 },
});
