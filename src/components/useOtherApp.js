import { useMutation } from "@tanstack/react-query";
import { useServices } from "../hooks/useServices.js";
import { useToast } from "./Toast.js";

/** Gives a function that runs `open(otherApps)`, and says so if the phone has no app for it. */
export function useOtherApp(open, failureMessage) {
  const { otherApps } = useServices();
  const toast = useToast();
  const opening = useMutation({
    mutationFn: () => open(otherApps),
    onError: () => toast(failureMessage, "error"),
  });
  return () => opening.mutate();
}
