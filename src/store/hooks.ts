import { useDispatch, useSelector } from 'react-redux';
import type { State, Store } from './store';

export const useAppDispatch = useDispatch.withTypes<Store['dispatch']>();
export const useAppSelector = useSelector.withTypes<State>();

export const useOnline = () => useAppSelector(state => state.session.online);
