import { Children, Fragment, useState } from "react";
import { Button } from "./Button.js";
import { Card } from "./Card.js";
import { Divider } from "./Layout.js";

/** Rows with a line between them, or nothing without rows. Those past `foldAfter` wait for a tap. */
export function ListCard({ title, foldAfter = Infinity, children }) {
  const [isUnfolded, setIsUnfolded] = useState(false);
  const rows = Children.toArray(children);
  const shownRows = isUnfolded ? rows : rows.slice(0, foldAfter);
  if (rows.length === 0) return null;

  return (
    <Card list title={title}>
      {shownRows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
      {shownRows.length < rows.length && (
        <>
          <Divider />
          <Button
            compact
            variant="plain"
            label={`Mostra tutto (${rows.length})`}
            onPress={() => setIsUnfolded(true)}
          />
        </>
      )}
    </Card>
  );
}
