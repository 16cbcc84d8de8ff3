use jiff::{SignedDuration, Timestamp};

/// The source of every stored time and deadline. SQL never calls `now()`.
pub trait Clock: Send + Sync {
    fn read_time(&self) -> Timestamp;

    /// Returns the time at PostgreSQL's precision, so that it equals its stored copy.
    fn now(&self) -> Timestamp {
        let time = self.read_time();
        time - SignedDuration::from_nanos(i64::from(time.subsec_nanosecond() % 1000))
    }
}

pub struct SystemClock;

impl Clock for SystemClock {
    fn read_time(&self) -> Timestamp {
        Timestamp::now()
    }
}
