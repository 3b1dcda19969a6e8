//! Tables of the community map and leaderboard.
