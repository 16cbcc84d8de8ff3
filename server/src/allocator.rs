//! Settings of the system's memory allocator.

/// Has glibc return every freed block of 1 MiB or more to the system. By default it raises that
/// threshold at the first such block, and each thread then keeps the 19 MiB of a sign-in hash.
pub fn limit_retained_memory() {
    #[cfg(all(target_os = "linux", target_env = "gnu"))]
    for parameter in [libc::M_MMAP_THRESHOLD, libc::M_TRIM_THRESHOLD] {
        // SAFETY: mallopt takes no pointer, and locks the allocator while it changes the setting.
        unsafe { libc::mallopt(parameter, 1024 * 1024) };
    }
}
