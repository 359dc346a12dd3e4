import { ColleagueSearch } from '../../components/people/ColleagueSearch';

export const DirectoryScreen = ({ navigation }) => (
    <ColleagueSearch onSelect={({ id }) => navigation.navigate('Colleague', { id })} />
);
