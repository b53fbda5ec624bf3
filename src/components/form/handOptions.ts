import { HAND_LABELS } from '../../domain/labels';
import { batsSchema, sideSchema } from '../../domain/model';

export const THROWS_OPTIONS = sideSchema.options.map((value) => ({ value, label: HAND_LABELS[value], testID: `throws-${value}` }));

export const BATS_OPTIONS = batsSchema.options.map((value) => ({ value, label: HAND_LABELS[value], testID: `bats-${value}` }));
