import { TournamentDetailScreen } from './detail/TournamentDetailScreen.js';

export const tournamentRoutes = { TournamentDetail: () => TournamentDetailScreen };
