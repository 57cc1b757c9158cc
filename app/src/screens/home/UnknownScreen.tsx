import { NotFound } from '../../components/frames/NotFound';

export const UnknownScreen = () => <NotFound />;
