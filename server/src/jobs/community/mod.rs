//! Scheduled work of the community map and leaderboard.
