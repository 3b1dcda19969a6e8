//! Session tokens, keyed hashes and password hashes.

mod password_hasher;
mod signer;

pub use self::password_hasher::PasswordHasher;
pub use self::signer::{SESSION_LIFETIME, Signer};
