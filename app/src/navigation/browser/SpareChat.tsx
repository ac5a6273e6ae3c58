import {
  NavigationContext,
  NavigationRouteContext,
  useNavigation,
} from '@react-navigation/native';
import {
  Activity,
  type CSSProperties,
  memo,
  useCallback,
  useMemo,
} from 'react';
import { createPortal } from 'react-dom';
import { ErrorBoundary } from '../../components/shell/ErrorBoundary';
import type { Spare } from '../../hooks/chats/browser/spares';
import { ChatBeside } from '../../hooks/useChatBeside';
import { useWide } from '../../hooks/useWide';
import { screens } from '../screens';
import type { OpenScreen } from '../SpareChats';

const Conversation = memo(screens.Conversation!.component);

const FILL: CSSProperties = { position: 'absolute', inset: 0, display: 'flex' };
const COVERED: CSSProperties = { display: 'none' };

/** It has a route and a navigation while it is on the stack. */
interface Props extends Partial<OpenScreen> {
  spare: Spare;
  covered: boolean;
}

/** Until it is taken it is hidden, so it renders when nothing else does, and runs no effect. */
export const SpareChat = memo(function SpareChat({
  spare,
  covered,
  ...screen
}: Props) {
  const { enter, element } = spare;
  const wide = useWide();
  const stack = useNavigation<OpenScreen['navigation']>();
  // Off the stack its effects run only as it arrives, and then it is in front.
  const offStack = useMemo(
    () => ({ ...stack, isFocused: () => true, addListener: () => () => {} }),
    [stack],
  );
  const { route = spare.route, navigation = offStack } = screen;
  const seat = useCallback(
    (at: HTMLElement | null) => at?.append(element),
    [element],
  );
  return (
    <>
      {/* It comes first, so that the thread is in the page when it measures itself. */}
      {enter && <div ref={seat} style={covered ? COVERED : FILL} />}
      {createPortal(
        <ErrorBoundary>
          <ChatBeside value={wide ? spare.route.params.chatId : null}>
            <NavigationContext value={navigation}>
              <NavigationRouteContext value={route}>
                <Activity mode={enter ? 'visible' : 'hidden'}>
                  <Conversation route={route} />
                </Activity>
              </NavigationRouteContext>
            </NavigationContext>
          </ChatBeside>
        </ErrorBoundary>,
        element,
      )}
    </>
  );
});
