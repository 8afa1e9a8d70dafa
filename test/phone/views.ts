import { screen } from '@testing-library/react-native';

export const button = (name) => screen.getByRole('button', { name });
export const toggle = (name) => screen.getByRole('switch', { name });
export const isShown = (name) => screen.queryByRole('heading', { name }) !== null;
