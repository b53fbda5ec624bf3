import { useLocalSearchParams, useRouter } from 'expo-router';

/** The add form of a Roster tab is open while its route has the `add` parameter, so that a link can open it. */
export function useAddFormParam(): { isAddFormOpen: boolean; openAddForm: () => void; closeAddForm: () => void } {
    const router = useRouter();
    const { add } = useLocalSearchParams<{ add?: string }>();
    return {
        isAddFormOpen: add === 'true',
        openAddForm: () => router.setParams({ add: 'true' }),
        closeAddForm: () => router.setParams({ add: undefined }),
    };
}
