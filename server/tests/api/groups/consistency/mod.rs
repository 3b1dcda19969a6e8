//! Applies random operations to the server and to a model, and compares the server's progress with
//! a recomputation from the model after each one.

mod account;
mod model;
mod operations;
mod recomputation;

use proptest::prelude::*;
use proptest::test_runner::RngSeed;

use self::model::Model;
use self::operations::{Operation, generate_operation};
use self::recomputation::assert_progress_matches_model;

async fn check_operations(operations: Vec<Operation>) {
    let mut model = Model::new().await;
    for operation in operations {
        model.apply_operation(operation).await;
        assert_progress_matches_model(&model).await;
    }
}

proptest! {
    #![proptest_config(ProptestConfig {
        cases: 3,
        max_shrink_iters: 20,
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn progress_equals_a_recomputation_after_each_operation(
        operations in prop::collection::vec(generate_operation(), 50..70),
    ) {
        tokio::runtime::Runtime::new().unwrap().block_on(check_operations(operations));
    }
}
