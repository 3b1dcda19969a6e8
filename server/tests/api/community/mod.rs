//! Tests of the community map and leaderboard.
