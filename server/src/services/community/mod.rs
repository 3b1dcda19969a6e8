//! Transactions and queries of the community map and leaderboard.
