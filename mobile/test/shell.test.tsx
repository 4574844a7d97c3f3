import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { aUser } from '../../shared/test/factories';
import { goTo, openApp } from './support/openApp';
import { Refusal } from './support/standIn';

test('the app opens on five tabs, and the emergency button dials 106 in two taps', async () => {
  await openApp();
  expect(await screen.findAllByRole('tab')).toHaveLength(5);

  fireEvent.press(screen.getByRole('button', { name: 'SOS: emergencia' }));
  fireEvent.press(await screen.findByRole('button', { name: /106/ }));

  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith('tel:106'));
});

test('a refused sign-in shows the reason and keeps what was typed', async () => {
  await openApp({ answers: { signIn: () => Promise.reject(new Refusal(401, 'wrong_credentials')) } });
  await goTo('SignIn');

  fireEvent.changeText(screen.getByLabelText('Correo electrónico'), 'ana@example.com');
  fireEvent.changeText(screen.getByLabelText('Contraseña'), 'equivocada');
  fireEvent.press(screen.getByRole('button', { name: 'Ingresar' }));

  expect(await screen.findByText('El correo o la contraseña no coinciden.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('ana@example.com')).toBeOnTheScreen();
});

test('a session that the server ended leads to sign-in', async () => {
  await openApp({ user: aUser(), answers: { getMe: () => Promise.reject(new Refusal(401, 'sign_in_required')) } });

  expect(await screen.findByText('Tu sesión terminó. Ingresá de nuevo para seguir.')).toBeOnTheScreen();
});
