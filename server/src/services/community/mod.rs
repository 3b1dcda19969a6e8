//! Database triggers maintain leaderboard totals, coverage and towns, so that they also stay
//! correct after SQL in a console. These services write route shapes and read the aggregates.

pub mod devices;
mod errors;
pub mod export;
pub mod leaderboard;
pub mod map;
pub mod moderation;
pub mod notifications;
pub mod public_route;
pub mod publishing;
pub mod shapes;
pub mod towns;
