//! Request extractors whose rejection type is `ApiError`.

mod authenticated_user;
mod base_url;
mod client_address;
mod input;

pub use self::authenticated_user::AuthenticatedUser;
pub use self::base_url::BaseUrl;
pub use self::client_address::ClientAddress;
pub use self::input::{Json, OptionalJson, Path, Query};
