import type { ReactElement, ReactNode } from 'react';

/** What one of a pet's sub-tabs adds to the screen's one list: what stands above its rows, and the rows. */
export interface PetPart<Row extends { id: string } = { id: string }> {
  top: ReactNode;
  rows?: readonly Row[];
  renderRow?(row: Row, index: number): ReactElement;
}
