import { renderAsync, screen, userEvent } from '@testing-library/react-native';
import { AppProviders } from '@/AppProviders';
import { Text } from '@/components/Text';
import { createErrorResponse, mockApi } from '@test/api';
import { buildOwnAccount } from '@test/builders/profile';
import { buildRules } from '@test/builders/rules';
import { setUpDevice } from '@test/device';
import { AccountGate } from './AccountGate';

it('loads both the account and the rules with one retry', async () => {
  const { services } = await setUpDevice({});
  mockApi('getOwnAccount', createErrorResponse('internal_error'));
  mockApi('getRules', createErrorResponse('internal_error'));
  await renderAsync(
    <AppProviders services={services}>
      <AccountGate>
        <Text>Loaded</Text>
      </AccountGate>
    </AppProviders>,
  );
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockApi('getOwnAccount', buildOwnAccount());
  mockApi('getRules', buildRules());

  await userEvent.press(retryButton);

  expect(await screen.findByText('Loaded')).toBeVisible();
});
