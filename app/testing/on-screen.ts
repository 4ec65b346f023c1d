import { fireEvent, screen } from '@testing-library/react-native';

/** In the fake time of `renderRouter`, which passes as fast as the machine can count it. */
export const SLOW = { timeout: 60_000 };

export const find = (role, name) => screen.findByRole(role, { name }, SLOW);
export const tap = async (role, name) => fireEvent.press(await find(role, name));
