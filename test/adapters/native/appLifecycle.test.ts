import { AppState } from 'react-native';
import { appLifecycle } from '../../../src/adapters/native/appLifecycle';
import { emitAppStatuses } from './support/appState';

function collectStates(statuses: string[]) {
  AppState.currentState = 'active';
  const states: string[] = [];
  appLifecycle.subscribe(state => states.push(state));
  emitAppStatuses(...statuses);
  return states;
}

test('reports leaving and returning once each', () => {
  expect(
    collectStates(['inactive', 'background', 'inactive', 'active']),
  ).toEqual(['background', 'foreground']);
});

test('reports nothing for an iOS system dialog', () => {
  expect(collectStates(['inactive', 'active'])).toEqual([]);
});
