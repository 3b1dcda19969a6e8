//! Pure rules of groups: areas, dates, join codes and progress.

pub mod area;
pub mod boundary;
pub mod dates;
pub mod drawing;
pub mod join_code;
pub mod progress;
pub mod trimming;

use super::names::{InvalidName, parse_name};

pub const MAX_MEMBER_COUNT: u64 = 1_000;
/// For one user, of the groups that have not ended.
pub const MAX_CURRENT_GROUP_COUNT: usize = 10;
/// For one user, ended groups included.
pub const MAX_GROUP_COUNT: usize = 100;
/// For one member of one group.
pub const MAX_CLAIM_COUNT: usize = 20;
pub const MAX_STREET_LENGTH_M: i32 = 500_000;
/// The width and the height of a boundary.
pub const MAX_EXTENT_M: f64 = 200_000.0;

#[derive(Debug, PartialEq, thiserror::Error)]
pub enum GroupError {
    #[error("the caller must be an organiser of the group")]
    OrganiserRequired,
    #[error("the group must keep at least one organiser")]
    LastOrganiser,
    #[error("boundary_polyline must contain an imported street")]
    AreaEmpty,
    #[error(
        "boundary_polyline must contain at most {MAX_STREET_LENGTH_M} m of streets, \
         and span at most {MAX_EXTENT_M} m"
    )]
    AreaTooLarge,
    #[error("{field} must not narrow the dates to a past day after a second member has joined")]
    DatesNarrowed { field: &'static str },
    #[error("the group already has {MAX_MEMBER_COUNT} members")]
    GroupFull,
    #[error(
        "a user can be in at most {MAX_CURRENT_GROUP_COUNT} current groups, \
         and {MAX_GROUP_COUNT} in total"
    )]
    TooManyGroups,
    #[error("a member can have at most {MAX_CLAIM_COUNT} claims in a group")]
    TooManyClaims,
    #[error("street_id is not one of the group's streets")]
    StreetNotFound,
    #[error("another member has claimed the street")]
    StreetClaimed,
    #[error("the street is already completed")]
    StreetCompleted,
}

pub fn parse_group_name(name: &str) -> Result<String, InvalidName> {
    parse_name("name", name, 2..=60)
}
