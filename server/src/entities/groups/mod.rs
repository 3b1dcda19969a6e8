//! Groups, their members, and what those contribute.

pub mod claim;
pub mod exclusion;
pub mod group;
pub mod group_walk;
pub mod manual_completion;
pub mod member;
pub mod removal;
