import { Button } from "../../components/Button.js";
import { useIsOffline } from "../../hooks/useConnection.js";

export function RestoreButton({ disabled, ...props }) {
  const isOffline = useIsOffline();
  return (
    <Button
      label="Ripristina acquisti"
      variant="plain"
      compact
      disabled={disabled || isOffline}
      {...props}
    />
  );
}
