import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "../../theme/tokens.js";
import { Stack } from "../Layout.js";
import { Footer, Page } from "../Page.js";
import { useScrollProps } from "../scrolling.js";
import { useHeight } from "../useHeight.js";

/** A Page to type in. Its footer rides on the keyboard, and it scrolls the caret above both. */
export function FieldsPage({ footer, scrollRef, children, ...page }) {
  const insets = useSafeAreaInsets();
  const { height: footerHeight, onLayout } = useHeight();

  return (
    <Page shrinksForKeyboard={false} {...page}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + space.wide}
        {...useScrollProps(page.query?.refetch)}
      >
        <Stack>{children}</Stack>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }} onLayout={onLayout}>
        <Footer>{footer}</Footer>
      </KeyboardStickyView>
    </Page>
  );
}
