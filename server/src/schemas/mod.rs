//! Request and response bodies. The app's types are generated from them.

pub mod account;
pub mod community;
pub mod prayer;
pub mod streets;
pub mod walk;
