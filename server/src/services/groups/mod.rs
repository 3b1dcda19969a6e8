//! These services store what each walk and member contributes. Triggers count the walks on each
//! section, so reading progress costs the same however many walks a group has.

pub mod access;
pub mod areas;
pub mod claims;
pub mod contributions;
pub mod exclusions;
pub mod export;
pub mod invitations;
pub mod manual_completions;
pub mod members;
mod past_walks;
mod progress;
pub mod public_pages;
pub mod reports;
pub mod responses;
pub mod restore;
pub mod settings;
pub mod walks;
