import { fireEvent, screen } from 'expo-router/testing-library';

export async function pressLabels(...labels: (string | RegExp)[]) {
    for (const label of labels) await fireEvent.press(screen.getByLabelText(label));
}
