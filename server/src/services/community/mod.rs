//! These services write the rows that a walk contributes, and read the aggregates. Triggers keep
//! the counts, so that those also stay correct after SQL in a console.

pub mod coverage;
pub mod devices;
pub mod export;
pub mod leaderboard;
pub mod map;
pub mod moderation;
pub mod notifications;
pub mod public_route;
pub mod publishing;
pub mod reports;
pub mod route_towns;
pub mod shapes;
pub mod towns;
pub mod tracks;
pub mod trimmed_route;
pub mod trimming;
mod zones;
