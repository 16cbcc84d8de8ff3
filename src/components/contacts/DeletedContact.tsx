import { EmptyState, NavBar, Screen } from '../ui';

export function DeletedContact() {
  return (
    <Screen background="grouped" header={<NavBar />}>
      <EmptyState
        icon="person-remove"
        title="This contact was deleted"
        message="Your calls and texts are still there, under the number."
      />
    </Screen>
  );
}
