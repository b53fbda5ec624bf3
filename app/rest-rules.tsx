import type { ReactNode } from 'react';
import { RestRulesScreen } from '../src/components/rest/rules/RestRulesScreen';

export default function RestRulesRoute(): ReactNode {
    return <RestRulesScreen />;
}
