//! Rules of the community map and leaderboard.
