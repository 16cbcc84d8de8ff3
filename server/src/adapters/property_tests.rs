use proptest::{
    collection::vec,
    prelude::*,
    sample::Index,
    test_runner::{Config, RngSeed},
};

/// Every run generates the same cases.
pub fn build_seeded_config() -> Config {
    Config {
        cases: 2000,
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..Config::default()
    }
}

/// Overwrites a few bytes of a valid `input` and sometimes truncates it. Such cases reach deeper
/// into a parser than random bytes do.
pub fn generate_mutations(input: Vec<u8>) -> impl Strategy<Value = Vec<u8>> {
    (vec(any::<(Index, u8)>(), 0..6), any::<Option<Index>>()).prop_map(move |(changes, end)| {
        let mut bytes = input.clone();
        for (index, byte) in changes {
            *index.get_mut(&mut bytes) = byte;
        }
        bytes.truncate(end.map_or(input.len(), |end| end.index(input.len())));
        bytes
    })
}
