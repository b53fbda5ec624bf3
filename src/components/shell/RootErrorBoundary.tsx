import { Component, type ReactNode } from 'react';
import { ConfirmProvider } from '../common/ConfirmProvider';
import { BottomInset } from './BottomInset';
import { RenderErrorScreen } from './RenderErrorScreen';

interface RootErrorBoundaryProps {
    children: ReactNode;
}

interface RootErrorBoundaryState {
    error: Error | null;
}

/** Catches what no screen's boundary can: an error in a layout, or in a sheet, which renders outside its screen. */
export class RootErrorBoundary extends Component<RootErrorBoundaryProps, RootErrorBoundaryState> {
    override state: RootErrorBoundaryState = { error: null };

    static getDerivedStateFromError(error: Error): RootErrorBoundaryState {
        return { error };
    }

    override render(): ReactNode {
        if (!this.state.error) return this.props.children;
        return (
            <BottomInset>
                <ConfirmProvider>
                    <RenderErrorScreen error={this.state.error} retry={() => this.setState({ error: null })} isRoot />
                </ConfirmProvider>
            </BottomInset>
        );
    }
}
