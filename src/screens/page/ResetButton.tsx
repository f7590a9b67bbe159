import { type ReactElement, useState } from "react";

import { Button, type ButtonProps } from "../../components/common/Button";
import { ConfirmSheet } from "../../components/common/ConfirmSheet";
import { useAppStores } from "../../hooks/useAppStores";
import { useTickedIds } from "../../hooks/useSession";
import type { Page } from "../../types/content";
import { formatCount } from "../../utils/displayText";

function ResetSheet({ page, onCancel }: { page: Page; onCancel(): void }): ReactElement {
  const { checklists } = useAppStores();
  const tickCount = useTickedIds(page.id, (tickedIds) => tickedIds.length);

  return (
    <ConfirmSheet
      title="Reset ticks?"
      message={`This clears ${formatCount(tickCount, "tick")} on ${page.title}. Your notes and bookmarks stay.`}
      confirmLabel="Reset ticks"
      confirmIcon="refresh"
      onConfirm={() => checklists.getState().clearSession(page.id)}
      onCancel={onCancel}
    />
  );
}

interface ResetButtonProps extends ButtonProps {
  page: Page;
}

/** Clears the ticks of `page` after a confirmation. */
export function ResetButton({ page, ...buttonProps }: ResetButtonProps): ReactElement {
  const hasTicks = useTickedIds(page.id, (tickedIds) => tickedIds.length > 0);
  const [isConfirming, setIsConfirming] = useState(false);

  // The sheet closes once the ticks are gone, whether by reset or by expiry.
  if (isConfirming && !hasTicks) setIsConfirming(false);

  return (
    <>
      <Button {...buttonProps} disabled={!hasTicks} onPress={() => setIsConfirming(true)} />
      {isConfirming && <ResetSheet page={page} onCancel={() => setIsConfirming(false)} />}
    </>
  );
}
